import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';

type SubmitButtonProps = {
  label: string;
  form: { errorMessage?: string; isSubmitting: boolean; submit: () => void };
};

/** An account form's main button, below the error of its last attempt. */
export function SubmitButton({ label, form }: SubmitButtonProps) {
  return (
    <>
      {form.errorMessage !== undefined && <Notice variant="error" message={form.errorMessage} />}
      <Button label={label} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
