import type { Installation } from '../context';
import { localLabels } from './local/provider';
import type { LabelProvider } from './provider';

export const openLabelProvider = ({ threads }: Installation): LabelProvider => localLabels(threads);
