import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useForm } from '@/hooks/useForm';
import { useTranslation } from '@/hooks/useTranslation';
import type { CalendarDate } from '@/utils/calendarDate';
import type { Goal } from '../goal';
import { checkInFormSchema } from '../goalForm';
import { useGoalActions } from '../useGoalActions';

interface AddProgressDialogProps {
  goal: Goal;
  date: CalendarDate;
  onClose(): void;
}

export function AddProgressDialog({ goal, date, onClose }: AddProgressDialogProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { addCheckIn } = useGoalActions(goal);

  function addAmount(amount: number): void {
    onClose();
    void addCheckIn(date, amount);
  }

  return (
    <Dialog title={t('goals.addProgress')} message={formatDate(date, 'long')} onClose={onClose}>
      <AmountForm unit={goal.unit} onSubmit={addAmount} />
    </Dialog>
  );
}

// A separate component, so that the typed text is state inside the dialog's portal.
function AmountForm({ unit, onSubmit }: { unit: string; onSubmit(amount: number): void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm(checkInFormSchema, { amount: '' });

  function submitAmount(): void {
    const result = form.validate();
    if (result) onSubmit(result.amount);
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('goals.fields.amount')}
        keyboardType="decimal-pad"
        value={form.values.amount}
        error={form.errors.amount}
        trailing={<Text color="textSecondary">{unit}</Text>}
        onChangeText={(amount) => form.setValues({ amount })}
        onSubmitEditing={submitAmount}
      />
      <Button label={t('common.add')} onPress={submitAmount} />
    </>
  );
}
