import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../ui/confirm';

/** Asks before Back throws away what was typed. Moving on after a save is never held up. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data: { action } }) => {
    const leave =
      !['GO_BACK', 'POP'].includes(action.type) ||
      (await confirm({ title: 'Discard your changes?', action: 'Discard', cancel: 'Keep editing', danger: true }));
    if (leave) navigation.dispatch(action);
  });
}
