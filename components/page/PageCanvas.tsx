import { SkiaPictureView } from "@shopify/react-native-skia";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { countOf } from "@/domain/wording";
import { usePageCanvas } from "@/hooks/page/usePageCanvas";
import { themed } from "@/hooks/useTheme";
import type { ShownPage, Writer } from "@/services/drawing/pageController";

interface PageCanvasProps {
  page: ShownPage;
  // Without one the page is read-only.
  writer?: Writer;
}

export default function PageCanvas({ page, writer }: PageCanvasProps) {
  const styles = useStyles();
  const { frameRef, pageViewRef, penViewRef, gesture, handleLayout } =
    usePageCanvas(page, writer);
  const penStrokes = page.strokes.filter(({ tool }) => tool === "pen");
  return (
    <View ref={frameRef} style={styles.paper} onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={`Handwritten page, ${countOf(penStrokes.length, "stroke")}`}
          style={styles.layer}
        >
          <SkiaPictureView ref={pageViewRef} style={styles.layer} />
          {writer && <SkiaPictureView ref={penViewRef} style={styles.layer} />}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    paper: { flex: 1, overflow: "hidden", backgroundColor: colors.paper.sheet },
    layer: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  }),
);
