import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  driver: "expo",
  schema: "./services/database/schema",
  out: "./services/database/migrations",
});
