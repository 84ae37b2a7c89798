import { buildWeb, installPackages } from "./tasks.mjs";

installPackages();
buildWeb();
