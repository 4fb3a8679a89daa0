import { Piscina } from "piscina";

import type { StudyLanguage } from "@/domain/languages";

// Each language's data and analyser load once, in a thread of its own that starts at first use.
// So a slow load holds up neither the event loop nor another language.
const threads = new Map<StudyLanguage, Piscina>();

// Three times what the largest thread holds. Without a limit, each lets its garbage pile up.
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 256 };

function threadOf(lang: StudyLanguage): Piscina {
  const thread =
    threads.get(lang) ??
    new Piscina({
      minThreads: 1,
      maxThreads: 1,
      resourceLimits: HEAP_LIMITS,
      execArgv: ["--require", require.resolve("tsx/cjs")],
    });
  threads.set(lang, thread);
  return thread;
}

/** Calls the function that `filename` exports as `name`, in the language's thread. */
export function runInThread<Task extends (input: never) => unknown>(
  lang: StudyLanguage,
  task: { filename: string; name: string },
  input: Parameters<Task>[0]
): Promise<Awaited<ReturnType<Task>>> {
  return threadOf(lang).run(input, task);
}

/** Lets running work finish, then frees the threads. They start again when next needed. */
export async function closeLanguageThreads(): Promise<void> {
  const open = [...threads.values()];
  threads.clear();
  await Promise.all(open.map((thread) => thread.close()));
}
