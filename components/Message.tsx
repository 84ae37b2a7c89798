import { StyleSheet, View } from "react-native";
import { GUTTER } from "@/constants/theme";
import Column from "./Column";
import Icon, { type IconName } from "./Icon";
import TextButton from "./TextButton";
import Type from "./Type";

interface MessageProps {
  icon: IconName;
  title: string;
  detail?: string;
  onRetry?(): void;
}

// Stands in for content that cannot be shown.
export default function Message({
  icon,
  title,
  detail,
  onRetry,
}: MessageProps) {
  return (
    <Column isCentered>
      <View role="alert" style={styles.message}>
        <Icon name={icon} tone="muted" size={40} />
        <Type size="heading" isCentered>
          {title}
        </Type>
        {detail && (
          <Type tone="muted" isCentered>
            {detail}
          </Type>
        )}
        {onRetry && (
          <TextButton kind="filled" label="Try again" onPress={onRetry} />
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: "center", gap: GUTTER },
});
