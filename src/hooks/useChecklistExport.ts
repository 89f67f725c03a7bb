import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppRuntime } from './useAppRuntime';
import type { AreaSnapshot } from './useAreaResult';
import { useSearchDescription } from './useSearchDescription';

import { getRequestFailure } from '~/cache/retryPolicy';
import { collectChecklistRows } from '~/checklist/collectChecklistRows';
import { GbifError } from '~/gbif/errors';
import { describeSpeciesCount } from '~/i18n/describeSpeciesCount';
import type { ChecklistRow } from '~/lib/checklist';
import { serializeChecklistCsv } from '~/lib/checklistCsv';
import { buildChecklistHtml } from '~/lib/checklistHtml';
import { formatCoordinates } from '~/lib/coordinates';
import { formatDate, formatIsoDate } from '~/lib/dates';
import type { AreaRanking } from '~/lib/ranking';

/** Prints or shares a ranking. Unmounting cancels an export in progress. */
export function useChecklistExport(snapshot: AreaSnapshot<AreaRanking>, onExported: () => void) {
  const { data: ranking, searchQuery, fetchedAt, origin } = snapshot;
  const { t, i18n } = useTranslation();
  const runtime = useAppRuntime();
  const describeSearch = useSearchDescription();
  const [fraction, setFraction] = useState<number | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function printRows(rows: ChecklistRow[]) {
    const date = formatDate(fetchedAt, i18n.language);
    const html = buildChecklistHtml(rows, {
      language: i18n.language,
      title: origin.type === 'savedArea' ? origin.name : t('export.pageTitle'),
      detailLines: [
        `${formatCoordinates(searchQuery.searchCenter)} · ${describeSearch(searchQuery)}`,
        [
          describeSpeciesCount(ranking, t),
          t('common.recordCount', { count: ranking.totalRecordCount }),
          date,
        ].join(' · '),
      ],
      countLabel: t('export.columns.count'),
      photoCreditsTitle: t('export.photoCredits'),
      attribution: t('export.attribution', { date }),
    });
    return runtime.services.printHtml(html);
  }

  function shareRows(rows: ChecklistRow[]) {
    return runtime.services.shareFile({
      fileName: `nearwild-${formatIsoDate(fetchedAt)}.csv`,
      mimeType: 'text/csv',
      content: serializeChecklistCsv(rows, t('export.columns', { returnObjects: true })),
    });
  }

  async function exportChecklist(format: 'html' | 'csv') {
    const controller = new AbortController();
    abortControllerRef.current = controller;
    const { signal } = controller;
    setFailureMessage(null);
    setFraction(0);
    try {
      const rows = await collectChecklistRows(runtime, ranking.species, {
        includesPhotos: format === 'html',
        signal,
        onProgress: (value) => !signal.aborted && setFraction(value),
      });
      if (signal.aborted) return;
      await (format === 'html' ? printRows(rows) : shareRows(rows));
      onExported();
    } catch (error) {
      controller.abort();
      setFraction(null);
      setFailureMessage(
        error instanceof GbifError ? t(`failure.${getRequestFailure(error)}`) : t('failure.share'),
      );
    }
  }

  return { fraction, failureMessage, exportChecklist };
}
