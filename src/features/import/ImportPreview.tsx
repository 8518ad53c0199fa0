import { router } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { useId, useRef, useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { QueryContent } from '@/components/screen/QueryContent';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { TitledScreen } from '@/components/screen/TitledScreen';
import { showToast } from '@/components/toast/showToast';
import type { ImportSource } from '@/data/import/importSource';
import type { ImportPlan } from '@/data/import/importTypes';
import { countPlannedRecords, DEFAULT_IMPORT_OPTIONS, type ImportOptions } from '@/data/import/planImport';
import { ProgressSheet } from '@/features/transfer/ProgressSheet';
import { useProgress } from '@/features/transfer/useProgress';
import { useQueryWithPreviousData } from '@/hooks/useQuery';
import { strings } from '@/i18n/strings';
import { navigateBack } from '@/services/navigation';
import { createImportPreviewQuery } from '@/state/queries/importQueries';
import { useActions } from '@/state/StoreContext';
import { ImportOptionFields } from './ImportOptionFields';
import { PlanList } from './PlanList';

type ImportPreviewProps = {
  source: ImportSource;
  initialMonitorId: string | null;
  hasPastedText: boolean;
  onChangeSource(): void;
};

const text = strings.import;

function describeCount(plan: ImportPlan): string {
  return plan.type === 'items' ? text.itemCount(plan.items.length) : text.entryCount(plan.entries.length);
}

export function ImportPreview({
  source,
  initialMonitorId,
  hasPastedText,
  onChangeSource,
}: ImportPreviewProps): ReactNode {
  const { importRecords } = useActions();
  const { fraction, runWithProgress } = useProgress();
  const [options, setOptions] = useState<ImportOptions>({ ...DEFAULT_IMPORT_OPTIONS, monitorId: initialMonitorId });
  const result = useQueryWithPreviousData(createImportPreviewQuery(useId(), source, options));
  const isImportedRef = useRef(false);
  const plan = result.data?.plan ?? null;
  const isPlanCurrent = isEqual(result.data?.options, options);

  // Without a selected monitor, the plan may have found one by its name.
  const displayedOptions =
    isPlanCurrent && plan?.type === 'monitorEntries' ? { ...options, monitorId: plan.monitor.id } : options;

  async function importPlan(confirmedPlan: ImportPlan): Promise<void> {
    await runWithProgress((onProgress) => importRecords(confirmedPlan, onProgress));
    isImportedRef.current = true;
    showToast(text.done(describeCount(confirmedPlan)));
    if (confirmedPlan.type === 'items') router.replace(`/lanes/${confirmedPlan.items[0]?.content.lane}?status=backlog`);
    else if (confirmedPlan.monitor.id === null) router.replace('/lanes/monitor?status=backlog');
    else if (confirmedPlan.monitor.id === initialMonitorId) navigateBack();
    else router.replace(`/items/${confirmedPlan.monitor.id}`);
  }

  function renderConfirmButton(): ReactNode {
    if (plan === null) return null;
    const isEmpty = countPlannedRecords(plan) === 0;
    return (
      <Button
        label={isEmpty ? text.nothingToAdd : text.confirm(describeCount(plan))}
        isDisabled={isEmpty || !isPlanCurrent}
        shouldGrow
        onPress={() => importPlan(plan)}
      />
    );
  }

  return (
    <TitledScreen
      title={text.preview}
      subtitle={text.formats[source.format]}
      buttons={<Button label={text.changeSource} variant="neutral" size="small" onPress={onChangeSource} />}
    >
      <QueryContent result={result}>
        {({ ambiguities = {} }) => (
          <PlanList
            plan={plan}
            header={
              <ImportOptionFields
                format={source.format}
                ambiguities={ambiguities}
                options={displayedOptions}
                onChange={setOptions}
              />
            }
          />
        )}
      </QueryContent>
      <ScreenFooter>{renderConfirmButton()}</ScreenFooter>
      {fraction !== null && <ProgressSheet title={text.inProgress} fraction={fraction} />}
      <LeaveGuard isEnabled={hasPastedText} canLeave={() => isImportedRef.current} />
    </TitledScreen>
  );
}
