import { getRules, importMarketValues, proposeRules } from '@toyback/core/pricing/routes';
import { areSameRules, type PricingRule } from '@toyback/core/pricing/rules';
import { type ReactElement, useState } from 'react';
import { useRouteMutation, useRouteQuery } from '../api/queries';
import { ActionBar } from '../catalog/action-bar';
import { openChange } from '../catalog/changes/open-change';
import { ExportButtons } from '../catalog/export-buttons';
import { Upload } from '../catalog/upload';
import { useLeaveGuard } from '../navigation/use-leave-guard';
import { ErrorBanner } from '../ui/banner';
import { Columns, Stack } from '../ui/layout';
import { Panel, Section } from '../ui/panel';
import { QueryView } from '../ui/query-view';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { RuleList } from './rule-list';

function MarketValues(): ReactElement {
  return (
    <Section inset title="Market values">
      <Text variant="small" tone="quiet">
        Load a PriceCharting price guide as downloaded, or a sheet with the columns sku, market_sealed, market_complete
        and market_loose. Offers that a rule sets follow the new values.
      </Text>
      <Upload route={importMarketValues} label="Choose market values" />
      <ExportButtons content="market" />
    </Section>
  );
}

export function PricingScreen(): ReactElement {
  const query = useRouteQuery(getRules, {});
  const [draft, setDraft] = useState<PricingRule[]>();
  const proposal = useRouteMutation(proposeRules, { onSuccess: openChange });
  // Once the draft has been applied, or edited back to what stands, it is no draft.
  if (draft && areSameRules(draft, query.data?.rules)) setDraft(undefined);
  useLeaveGuard(draft !== undefined);

  const footer = draft && (
    <>
      <ErrorBanner error={proposal.error} />
      <ActionBar
        other={{ label: 'Revert', onPress: () => setDraft(undefined) }}
        main={{
          label: 'Preview new prices',
          busy: proposal.isPending,
          onPress: () => proposal.mutate({ body: { rules: draft } }),
        }}
      />
    </>
  );

  return (
    <Screen width="wide" footer={footer}>
      <Columns
        main={
          <>
            <Stack inset>
              <Panel>
                <Text variant="small">
                  A price set by hand wins. Otherwise the first rule that fits an item's market value sets its offer.
                  Where none does, the buy list's price stands.
                </Text>
              </Panel>
            </Stack>
            <QueryView query={query}>
              {({ rules }) => <RuleList rules={draft ?? rules} onChange={setDraft} />}
            </QueryView>
          </>
        }
        side={<MarketValues />}
      />
    </Screen>
  );
}
