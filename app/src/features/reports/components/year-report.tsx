import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FIRST_YEAR } from "@peer-rental/core/reports";

import { Stepper } from "@/components/dates/stepper";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Column } from "@/components/ui/stack";
import { GUTTER } from "@/lib/theme";

interface YearReportProps {
  report: { year: number; isCurrent: boolean };
  /** Another year has been asked for, and has not come yet. */
  isLoading: boolean;
  onChooseYear: (year: number) => void;
  download?: { busy: boolean; onPress: () => void };
  children: ReactNode;
}

/** The frame of a report: the year above it, and its download below. */
export const YearReport = ({
  report: { year, isCurrent },
  isLoading,
  onChooseYear,
  download,
  children,
}: YearReportProps) => (
  <>
    <ScrollBody>
      <View style={styles.year}>
        <Stepper
          unit="year"
          title={isLoading ? "Loading…" : String(year)}
          isFirst={year <= FIRST_YEAR}
          isLast={isCurrent}
          onStep={(by) => onChooseYear(year + by)}
        />
      </View>
      <Column key={year} gap={GUTTER}>
        {children}
      </Column>
    </ScrollBody>
    {download && (
      <ActionBar primary={{ label: "Download as CSV", icon: "tray-arrow-down", disabled: isLoading, ...download }} />
    )}
  </>
);

const styles = StyleSheet.create({ year: { width: "100%", maxWidth: 360, alignSelf: "center" } });
