import { CATEGORIES, CONDITION_NAMES } from '@toyback/core/catalog/categories';
import { cents, formatDollars } from '@toyback/core/money/cents';
import type { DayRange } from '@toyback/core/reports/days';
import { type Figures, spendOf } from '@toyback/core/reports/figures';
import { listPurchases, type Purchase } from '@toyback/core/reports/routes';
import { plural } from '@toyback/core/text/plural';
import type { ReactElement } from 'react';
import { useRoutePages } from '../api/queries';
import { formatDate } from '../ui/dates';
import { Stack } from '../ui/layout';
import { MoreButton } from '../ui/more-button';
import { QueryView } from '../ui/query-view';
import { type Column, Table } from '../ui/table';
import { ReportSection } from './report-section';

const COLUMNS: Column<Purchase>[] = [
  { title: 'Item', width: 240, cell: (bought) => bought.name },
  { title: 'Condition', width: 96, cell: (bought) => CONDITION_NAMES[bought.condition] },
  { title: 'Units', width: 60, numeric: true, cell: (bought) => bought.qty },
  { title: 'Each', width: 90, numeric: true, cell: (bought) => formatDollars(bought.unitCostCents) },
  {
    title: 'Cost',
    width: 100,
    numeric: true,
    cell: (bought) => formatDollars(cents(bought.qty * bought.unitCostCents)),
  },
  { title: 'Bought', width: 100, numeric: true, cell: (bought) => formatDate(bought.boughtAt) },
  { title: 'Shipment', width: 160, numeric: true, cell: (bought) => bought.code },
];

export function Stock({ total, range }: { total: Figures; range: DayRange }): ReactElement {
  const query = useRoutePages(listPurchases, { query: range });
  const units = CATEGORIES.reduce((sum, category) => sum + total[`${category}Units`], 0);
  return (
    <Stack>
      <ReportSection
        report="stock"
        range={range}
        headline={[plural(units, 'item'), `At a cost of ${formatDollars(cents(spendOf(total)))}`]}
      />
      <QueryView query={query}>
        {({ pages }) => (
          <Table
            label="Stock bought"
            columns={COLUMNS}
            rows={pages.flatMap((page) => page.purchases)}
            keyOf={(bought) => bought.lineId}
          />
        )}
      </QueryView>
      <MoreButton query={query} />
    </Stack>
  );
}
