/** A phone runs one copy of the app, so there is never another to wait for. */
export async function becomeOnlyWindow(_onWaiting: () => void): Promise<void> {}
