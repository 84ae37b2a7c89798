import { StyleSheet, View } from "react-native";
import Notice from "@/components/Notice";
import { useTodayPage } from "@/hooks/page/useTodayPage";
import PageCanvas from "./PageCanvas";

// Apart from the screen, so that a stroke renders nothing but the page.
export default function TodayPage() {
  const { page, writer, isHintShown } = useTodayPage();
  return (
    <View style={styles.page}>
      <PageCanvas page={page} writer={writer} />
      <View style={styles.hint}>
        <Notice text={isHintShown ? "Write with a stylus" : ""} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  hint: {
    position: "absolute",
    top: 48,
    alignSelf: "center",
    pointerEvents: "none",
  },
});
