import { StyleSheet, View } from "react-native";
import Dialog from "@/components/Dialog";
import TextButton from "@/components/TextButton";
import Type from "@/components/Type";
import { describeDay } from "@/domain/wording";
import type { PastEntry } from "@/hooks/page/useToday";
import type { Day } from "@/types/entry";

interface LookBackProps {
  entries: PastEntry[];
  onOpen(date: Day): void;
  onClose(): void;
}

export default function LookBack({ entries, onOpen, onClose }: LookBackProps) {
  return (
    <Dialog title="Look back" onClose={onClose}>
      {entries.map(({ label, date }) => (
        <View key={date} style={styles.entry}>
          <TextButton
            kind="filled"
            label={label}
            onPress={() => onOpen(date)}
          />
          <Type size="caption" tone="muted" isCentered>
            {describeDay(date, "headerWithYear")}
          </Type>
        </View>
      ))}
      <TextButton label="Cancel" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 4 },
});
