import { setTimeout } from "node:timers/promises";
import { startMailbox } from "@/dev/mailbox";
import { apiCaller } from "@/test/helpers/api-caller";
import { createTestDatabase, dropTestDatabase } from "@/test/helpers/postgres";
import { isAnswering, runProgram, startProductionServer } from "@/test/helpers/server-process";

test("without its settings the server says which, and does not start", async () => {
  const { exitCode, errorOutput } = await (await runProgram(["server/main.ts"], {})).ended;
  expect(exitCode).toBe(1);
  expect(errorOutput).toMatch(/^Check these settings.*(\n {2}\w+ is required){3}\n$/);
});

test("told to stop in mid-request, the server answers it and then ends cleanly", async () => {
  const databaseUrl = await createTestDatabase();
  const mailbox = await startMailbox(async () => {
    void server.stop();
    while (await isAnswering(server.url)) {
      await setTimeout(20);
    }
  });
  const server = await startProductionServer(databaseUrl, mailbox.url);
  try {
    const answer = await apiCaller(server.url).post("/auth/code", { email: "a@example.com" });
    expect(answer.status).toBe(204);
    expect(await server.ended).toEqual({ exitCode: 0, errorOutput: "" });
  } finally {
    await Promise.all([server.stop(), mailbox.close()]);
    await dropTestDatabase(databaseUrl);
  }
});
