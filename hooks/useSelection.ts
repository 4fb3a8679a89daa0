import { useState } from "react";

/** The rows chosen for one action on many. `ids` is null while the learner is not selecting. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  return {
    ids,
    select: (chosen: string[]) => setIds(new Set(chosen)),
    toggle: (id: string) =>
      setIds((earlier) => {
        const next = new Set(earlier);
        return next.delete(id) ? next : next.add(id);
      }),
    end: () => setIds(null),
  };
}

export type Selection = ReturnType<typeof useSelection>;
