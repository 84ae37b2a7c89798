import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Day } from "./entry";

export type Routes = {
  Today: undefined;
  Calendar: undefined;
  Reader: { date: Day };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
