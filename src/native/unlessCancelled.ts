/** Null if the user backed out of a system dialog, which libraries report as an error with `code`. */
export function unlessCancelled<T>(dialog: Promise<T>, code: string): Promise<T | null> {
  return dialog.catch(error => (error?.code === code ? null : Promise.reject(error)));
}
