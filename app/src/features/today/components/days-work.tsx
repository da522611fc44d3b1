import { useState } from "react";
import { View } from "react-native";

import { type LocalDate, addDays, wall } from "@peer-rental/core/time";

import { Stepper } from "@/components/dates/stepper";
import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { NothingHere } from "@/components/screens/states";
import { ActionBar } from "@/components/ui/action-bar";
import { Column } from "@/components/ui/stack";
import { useGo } from "@/hooks/use-go";
import { useColors } from "@/lib/theme";

import { useDaysWork } from "../api/work";
import { TaskCard, keyOfTask } from "./task-card";

const SKELETON = <CardSkeletons count={4} lines={2} />;

/** One day's pickups, deliveries, returns and service. */
export function DaysWork() {
  const go = useGo();
  const colors = useColors();
  const [asked, setAsked] = useState<LocalDate>();
  const query = useDaysWork(asked);

  return (
    <Loaded query={query} skeleton={SKELETON}>
      {({ today, items }) => {
        const date = asked ?? today;
        const show = (next: LocalDate) => setAsked(next === today ? undefined : next);
        const addRental = () => go.navigate("OutsideRentalEditor", { start: date, end: date });
        return (
          <>
            <View style={{ backgroundColor: colors.card }}>
              <Stepper
                unit="day"
                title={wall(date).format(date === today ? "[Today], ddd MMM D" : "dddd, MMM D")}
                onStep={(by) => show(addDays(date, by))}
              />
            </View>
            <ScrollBody>
              {query.isPlaceholderData ? (
                SKELETON
              ) : items.length === 0 ? (
                <NothingHere
                  icon="calendar-check-outline"
                  title="Nothing due"
                  message="No pickups, returns or service on this day."
                />
              ) : (
                <Column role="list">
                  {items.map((task) => (
                    <TaskCard key={keyOfTask(task)} {...{ task, date }} isAhead={date > today} />
                  ))}
                </Column>
              )}
            </ScrollBody>
            <ActionBar
              secondary={date === today ? undefined : { label: "Back to today", onPress: () => show(today) }}
              primary={{ label: "Add a walk-in", icon: "plus", onPress: addRental }}
            />
          </>
        );
      }}
    </Loaded>
  );
}
