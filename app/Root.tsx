import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Backdrop from "@/components/Backdrop";
import StartupMessage from "@/components/StartupMessage";
import { useRoot } from "@/hooks/app/useRoot";
import LockGate from "./LockGate";

export default function Root() {
  const { isOpen, problem } = useRoot();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        {isOpen ? (
          <LockGate />
        ) : (
          <Backdrop>{problem && <StartupMessage problem={problem} />}</Backdrop>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
