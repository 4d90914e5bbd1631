/** iOS and Android restore the focus themselves when a modal closes. */
export function useFocusReturn(): void {}
