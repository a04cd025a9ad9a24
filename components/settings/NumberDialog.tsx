import { type ReactElement, useState } from 'react';

import { DiscardChangesDialog } from '@/components/shell/DiscardChanges';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { DialogActions } from '@/components/ui/modal-layer';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import type { ParseResult } from '@/lib/input/parseDecimal';

interface NumberFormProps {
  label: string;
  hint: string;
  inputMode: 'numeric' | 'decimal';
  initialText: string;
  /** Each one fills the field with its `value`. */
  presets?: { value: string; label: string }[];
  parseText: (text: string) => ParseResult<number>;
  /** Resolves to false when the write fails; the dialog then stays open. */
  onSave: (value: number) => Promise<boolean>;
  onClose: () => void;
}

function NumberForm({
  initialText,
  presets,
  parseText,
  onSave,
  onClose,
  onEdit,
  ...field
}: NumberFormProps & { onEdit: (text: string) => void }): ReactElement {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function updateText(nextText: string): void {
    setText(nextText);
    setError(null);
    onEdit(nextText);
  }

  async function submitForm(): Promise<void> {
    const result = parseText(text);
    setError(result.error);
    if (result.error === null && (await onSave(result.value))) onClose();
  }

  return (
    <>
      {presets && <SegmentedControl label="Shortcuts" options={presets} value={text} onChange={updateText} />}
      <TextField
        {...field}
        autoFocus
        selectTextOnFocus
        value={text}
        error={error}
        onChangeText={updateText}
        onSubmitEditing={submitForm}
      />
      <DialogActions>
        <Button className="grow" variant="outline" label="Cancel" onPress={onClose} />
        <Button className="grow" label="Save" onPress={submitForm} />
      </DialogActions>
    </>
  );
}

/** Edits one number. Cancel discards the text; the system's Back asks first. */
export function NumberDialog({
  title,
  description,
  ...form
}: NumberFormProps & { title: string; description: string }): ReactElement {
  const [draftText, setDraftText] = useState(form.initialText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (draftText === form.initialText) form.onClose();
    else setIsConfirmingDiscard(true);
  }

  if (isConfirmingDiscard) {
    return <DiscardChangesDialog onConfirm={form.onClose} onCancel={() => setIsConfirmingDiscard(false)} />;
  }
  return (
    <Dialog title={title} description={description} onClose={requestClose}>
      <NumberForm {...form} initialText={draftText} onEdit={setDraftText} />
    </Dialog>
  );
}
