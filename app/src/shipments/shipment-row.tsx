import { unitsIn } from '@toyback/core/shipments/line';
import type { Shipment } from '@toyback/core/shipments/shipment';
import { ABANDONED } from '@toyback/core/shipments/status';
import { plural } from '@toyback/core/text/plural';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { go } from '../navigation/go';
import { Badge } from '../ui/badge';
import { formatDate } from '../ui/dates';
import { ItemTile } from '../ui/item-tile';
import { Inline, Stack } from '../ui/layout';
import { Sticker } from '../ui/sticker';
import { Tappable } from '../ui/tappable';
import { Text } from '../ui/text';
import { GUTTER, makeStyles, space } from '../ui/theme';
import { nextStep, StatusBadge } from './standing';

export function ShipmentRow({ shipment }: { shipment: Shipment }): ReactElement {
  const styles = useStyles();
  const { id, code, lines, status, unreadMessages } = shipment;
  const [first] = lines;
  const others = unitsIn(lines) - 1;
  const { who, title } = nextStep(shipment);

  return (
    <Tappable onPress={() => go('ShipmentDetail', { id })} style={styles.row}>
      <Inline wrap justify="flex-end">
        <Inline gap={3} style={styles.identity}>
          {first && <ItemTile item={first} />}
          <Stack grow gap={0}>
            <Text variant="smallLabel" numberOfLines={2}>
              {first?.name}
              {others > 0 && ` and ${others} more`}
            </Text>
            <Text variant="caption" tone="quiet">
              {formatDate(shipment.createdAt)} · {code}
            </Text>
          </Stack>
        </Inline>
        {status !== 'Returned' && <Sticker cents={shipment.payoutCents} struck={ABANDONED.includes(status)} />}
      </Inline>
      <Inline wrap>
        <StatusBadge shipment={shipment} />
        {unreadMessages > 0 && (
          <Badge mood="needsYou" icon={MessageCircle} label={plural(unreadMessages, 'new message')} />
        )}
        {who !== 'nobody' && (
          <Text variant="caption" tone={who === 'seller' ? 'ink' : 'quiet'}>
            {title}
          </Text>
        )}
      </Inline>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    gap: space[2],
    paddingHorizontal: GUTTER,
    paddingVertical: space[3],
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
}));
