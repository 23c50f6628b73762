import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Package from 'lucide-react-native/icons/package';
import Tag from 'lucide-react-native/icons/tag';

export const TABS = {
  Sell: { label: 'Sell', icon: Tag },
  Shipments: { label: 'Shipments', icon: Package },
  Collection: { label: 'Collection Import', icon: LibraryBig },
  Account: { label: 'Account', icon: CircleUser },
  Review: { label: 'Review', icon: ClipboardCheck },
};
export type TabName = keyof typeof TABS;

export const isTab = (name: string): name is TabName => name in TABS;
