import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/button';
import { useLazy } from '../ui/lazy';
import { EmptyState } from '../ui/states';
import { GUTTER, useTheme } from '../ui/theme';
import type { LocalCopy } from './local-copy';
import { sharePdf } from './output';

export interface PdfViewProps {
  copy: LocalCopy;
  title: string;
}

/** It throws on import where its native part is missing, as in Expo Go. */
const loadViewer = () => import('react-native-pdf');

export function PdfView({ copy, title }: PdfViewProps): ReactElement | null {
  const backgroundColor = useTheme().colors.panel;
  const viewer = useLazy(loadViewer);
  const [unreadable, setUnreadable] = useState(false);

  if (viewer.error || unreadable) {
    return (
      <EmptyState
        icon={FileText}
        title={title}
        message="It can't be shown here, but you can print it or open it in another app."
      >
        <Button label="Open in another app" onPress={() => sharePdf(copy)} />
      </EmptyState>
    );
  }
  if (!viewer.value) return null;
  const Pdf = viewer.value.default;
  return (
    <View accessible aria-label={title} style={{ flex: 1, padding: GUTTER }}>
      <Pdf
        source={{ uri: copy.uri, cache: false }}
        trustAllCerts={false}
        onError={() => setUnreadable(true)}
        style={{ flex: 1, backgroundColor }}
      />
    </View>
  );
}
