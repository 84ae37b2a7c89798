// Runs an Expo command with the packages installed and telemetry off.
import { installPackages, runTool } from "./tasks.mjs";

installPackages();
runTool("expo", process.argv.slice(2));
