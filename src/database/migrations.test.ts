import { createNodeConnection } from "@test/node-connection";

import { migrateSchema } from "./migrations";

const CREATE_LOG = "CREATE TABLE log (step INTEGER); INSERT INTO log VALUES (1);";
const INSERT_STEP = "INSERT INTO log VALUES (2);";

it("applies only the migrations that are pending", async () => {
  const connection = createNodeConnection();
  await migrateSchema(connection, [CREATE_LOG]);
  await migrateSchema(connection, [CREATE_LOG, INSERT_STEP]);
  expect(await connection.getAllAsync("SELECT step FROM log", [])).toEqual([
    { step: 1 },
    { step: 2 },
  ]);
});

it("rolls back a migration that fails", async () => {
  const connection = createNodeConnection();
  await expect(
    migrateSchema(connection, [CREATE_LOG, `${INSERT_STEP} INVALID;`]),
  ).rejects.toThrow();
  expect(await connection.getAllAsync("SELECT step FROM log", [])).toEqual([{ step: 1 }]);
});

it("rejects a database from a newer release", async () => {
  const connection = createNodeConnection();
  await connection.execAsync("PRAGMA user_version = 99");
  await expect(migrateSchema(connection)).rejects.toThrow("user_version=99");
});
