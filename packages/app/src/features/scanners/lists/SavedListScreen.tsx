import type { Schemas } from '../../../api';
import type { ScreenProps } from '../../../ui';

import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { joiResolver } from '@hookform/resolvers/joi';
import { StackActions, useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import { useForm } from 'react-hook-form';

import { InstrumentsField } from '../../../editors/instruments';
import {
  buildNameSchema,
  Button,
  FormField,
  IconButton,
  MAX_NAME_LENGTH,
  QueryFallback,
  Screen,
  showErrorToast,
  showFirstError,
  showServerErrors,
  TextField,
  useConfirm,
  useDiscardGuard,
} from '../../../ui';
import { LIST_LIMIT_MESSAGE, MAX_LIST_SYMBOL_COUNT } from './limits';
import { PasteField } from './PasteField';
import { useDeleteList, useSavedList, useSaveList } from './queries';

interface ListValues extends Required<Schemas['SaveListRequest']> {
  pastedText: string;
}

const LIST_SCHEMA = Joi.object<ListValues>({
  name: buildNameSchema('list'),
  pastedText: Joi.string().trim().valid('').messages({ '*': 'Add the pasted symbols to the list, or clear them.' }),
  symbols: Joi.array().min(1).message('Add at least one instrument.'),
});

export function SavedListScreen({ route }: ScreenProps<'SavedList'>) {
  const listId = route.params?.listId;
  const query = useSavedList(listId);
  if (!listId || query.data) return <SavedListForm savedList={query.data} />;
  return (
    <Screen title="Edit list">
      <QueryFallback query={query} />
    </Screen>
  );
}

interface SavedListFormProps {
  /** Undefined for a new list. */
  savedList: Schemas['SavedList'] | undefined;
}

function SavedListForm({ savedList }: SavedListFormProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const form = useForm<ListValues>({
    defaultValues: { name: savedList?.name ?? '', pastedText: '', symbols: savedList?.symbols ?? [] },
    resolver: joiResolver(LIST_SCHEMA),
  });
  const save = useSaveList(savedList?.id);
  const deletion = useDeleteList();
  const leave = useDiscardGuard(form.formState.isDirty);

  function returnToBuilder(params: { createdListId?: string }) {
    leave(() => navigation.dispatch(StackActions.popTo('ScannerBuilder', params, { merge: true })));
  }

  function saveValues({ pastedText, ...body }: ListValues) {
    save.mutate(body, {
      onSuccess: ({ id }) => returnToBuilder(savedList ? {} : { createdListId: id }),
      onError: (error) => showServerErrors(form, error),
    });
  }

  async function deleteList({ id, name }: Schemas['SavedList']) {
    if (await confirm({ title: `Delete ${name}?`, confirmLabel: 'Delete list', isDestructive: true })) {
      deletion.mutate(id, { onSuccess: () => returnToBuilder({}), onError: showErrorToast });
    }
  }

  const submitForm = form.handleSubmit(saveValues, showFirstError);
  return (
    <Screen
      title={savedList ? 'Edit list' : 'New list'}
      layout="form"
      headerRight={savedList && <IconButton icon={faTrashCan} label="Delete" onPress={() => deleteList(savedList)} />}
      footer={<Button label="Save list" requiresConnection isLoading={save.isPending} onPress={submitForm} />}
    >
      <FormField control={form.control} name="name">
        {(field) => <TextField {...field} label="List name" placeholder="My watchlist" maxLength={MAX_NAME_LENGTH} />}
      </FormField>
      <FormField control={form.control} name="symbols">
        {({ value, onChange, error }) => (
          <>
            <FormField control={form.control} name="pastedText">
              {(field) => <PasteField field={field} symbols={value} onChangeSymbols={onChange} />}
            </FormField>
            <InstrumentsField
              value={value}
              onChange={onChange}
              error={error}
              maxCount={MAX_LIST_SYMBOL_COUNT}
              limitMessage={LIST_LIMIT_MESSAGE}
            />
          </>
        )}
      </FormField>
    </Screen>
  );
}
