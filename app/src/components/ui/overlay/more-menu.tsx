import { useState } from "react";
import { View } from "react-native";

import { IconAction } from "../icon-action";
import { LinkRow } from "../rows";
import { BottomSheet } from "./bottom-sheet";

export interface MenuChoice {
  icon: string;
  label: string;
  onPress: () => void;
}

/** The `…` button for rare actions on `subject`. */
export function MoreMenu({ subject, choices, color }: { subject: string; choices: MenuChoice[]; color?: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <IconAction icon="dots-horizontal" label={`More for ${subject}`} color={color} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={subject} onClose={close}>
          <View>
            {choices.map(({ icon, label, onPress }) => (
              <LinkRow
                key={label}
                icon={icon}
                label={label}
                trailing={false}
                onPress={() => {
                  close();
                  onPress();
                }}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
