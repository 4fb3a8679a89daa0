/** A phone gives the arrow keys of its keyboard to focus, which reaches the dots and Next. */
export function useArrowKeys(_onStep: (step: -1 | 1) => void) {}
