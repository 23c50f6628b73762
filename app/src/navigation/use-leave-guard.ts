import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../ui/confirm';

/** Asks before Back throws away what was typed. Moving on after a save is never held up. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data: { action } }) => {
    const leave = !['GO_BACK', 'POP'].includes(action.type) || (await confirmDiscard());
    if (leave) navigation.dispatch(action);
  });
}
