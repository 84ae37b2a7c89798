import { installPackages, run, runTool } from "./tasks.mjs";

installPackages();
runTool("prettier", ["--check", "."]);
for (const script of ["lint", "typecheck", "test:unit", "test:browser"]) {
  run("npm", ["run", script]);
}
