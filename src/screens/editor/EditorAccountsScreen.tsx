import { AddEditorForm } from '@/components/editor/accounts/AddEditorForm';
import { EditorAccountRow } from '@/components/editor/accounts/EditorAccountRow';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { ListGroup } from '@/components/ui/ListGroup';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ServerDataPlaceholder } from '@/components/ui/ServerDataPlaceholder';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { useServerData } from '@/hooks/ui/use-server-data';
import { useServices } from '@/hooks/use-app-context';

const strings = EDITOR_STRINGS.accounts;

export function EditorAccountsScreen() {
  const { functions } = useServices();
  const request = useServerData(() => functions.call('listEditors', {}));
  const editors = request.value?.editors;

  return (
    <Screen title={strings.title} subtitle={strings.subtitle} navigationAction="back">
      <OfflineNotice message={EDITOR_STRINGS.offline} />
      <SectionHeader title={strings.addTitle} />
      <AddEditorForm onAdded={request.reload} />
      <SectionHeader title={strings.listTitle} />
      <ServerDataPlaceholder request={request} rowCount={2} />
      {editors && (
        <ListGroup>
          {editors.map((account) => (
            <EditorAccountRow
              key={account.id}
              account={account}
              isRemovable={editors.length > 1}
              onRemoved={request.reload}
            />
          ))}
        </ListGroup>
      )}
      {editors?.length === 1 && <FieldMessage hint={strings.lastEditor} />}
    </Screen>
  );
}
