export function registerBackgroundTasks() {}
