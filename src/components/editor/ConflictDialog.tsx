import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';
import { useEditorNames } from '@/hooks/editor/use-editor-names';

interface ConflictDialogProps {
  /** Who saved while this editor was editing, or null when that is unknown. */
  editorId: string | null;
  describeMessage(editorName: string): string;
  children?: ReactNode;
  onKeepTheirs(): void;
  onSaveMine(): void;
  onClose(): void;
}

const strings = EDITOR_STRINGS.conflict;

export function ConflictDialog(props: ConflictDialogProps) {
  const getEditorName = useEditorNames();
  return (
    <Dialog isVisible title={strings.title} onClose={props.onClose}>
      <Text color="textSecondary">{props.describeMessage(getEditorName(props.editorId))}</Text>
      {props.children}
      <Stack gap={SPACING.sm}>
        <Button label={strings.keepTheirs} onPress={props.onKeepTheirs} />
        <Button variant="secondary" label={strings.saveMine} onPress={props.onSaveMine} />
      </Stack>
    </Dialog>
  );
}
