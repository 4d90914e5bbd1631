// Phones have no browser controls. Modals and the navigator receive their back actions.

export function useBrowserBackHandler(
  _isEnabled: boolean,
  _onBack: (proceed: () => void) => void,
): void {}

export function useUnloadPrompt(_isEnabled: boolean): void {}
