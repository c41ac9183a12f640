/** Lets the screen draw and respond between two steps of a long calculation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
