import { getStaffItem, type StaffItem } from '@toyback/core/catalog/staff-routes';
import { setAnswer } from '../../api/queries';
import { refreshCatalog } from '../changes/open-change';

/** Shows an item as the server answered a change to it, here and in every list. */
export function rememberItem(item: StaffItem): void {
  setAnswer(getStaffItem, item, { params: { id: item.id } });
  void refreshCatalog();
}
