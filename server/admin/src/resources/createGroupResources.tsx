import { Alert, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  CreateButton,
  DataTable,
  EditButton,
  ReferenceInput,
  required,
  SelectInput,
  Show,
  useGetList,
  useRecordContext,
  useReference,
  type Identifier,
  type RedirectionSideEffect,
} from 'react-admin';
import { ChildTable } from '../components/ChildTable';
import { PositionField } from '../components/PositionField';
import { ResourceForm } from '../components/ResourceForm';
import { ResourceList } from '../components/ResourceList';
import { createFormPages } from './createFormPages';
import type { AdminResource } from './resource';

const POSITION_SORT = { field: 'position', order: 'ASC' } as const;

interface Level extends Pick<AdminResource, 'name' | 'label'> {
  createTitle: string;
  editTitle: string;
  emptyMessage: string;
  columns?: ReactNode;
  inputs: ReactNode;
}

interface GroupDefinition {
  icon: AdminResource['icon'];
  group: Level;
  item: Level & {
    /** The field that holds the id of the item's group, and its label. */
    groupSource: string;
    groupLabel: string;
    sortField: string;
    defaultValues?: object;
    /** The number of items from which the app shows their group. Defaults to 1. */
    minCount?: number;
  };
}

function getGroupPath({ group }: GroupDefinition, id: Identifier): string {
  return `/${group.name}/${id}/show`;
}

function useItemCount(
  { item }: GroupDefinition,
  groupId: Identifier | undefined,
): number | undefined {
  return useGetList(
    item.name,
    {
      filter: { [item.groupSource]: groupId },
      pagination: { page: 1, perPage: 1 },
    },
    { enabled: groupId !== undefined },
  ).total;
}

function GroupList({ group, item }: GroupDefinition): ReactElement {
  return (
    <ResourceList
      createLabel={group.createTitle}
      emptyMessage={group.emptyMessage}
      sort={POSITION_SORT}
      perPage={50}
    >
      <DataTable bulkActionButtons={false} rowClick="show">
        <DataTable.Col label="Ordre" sx={{ width: 140 }}>
          <PositionField />
        </DataTable.Col>
        <DataTable.Col source="title" label={item.groupLabel} disableSort />
        {group.columns}
      </DataTable>
    </ResourceList>
  );
}

function GroupDetails(definition: GroupDefinition): ReactElement | null {
  const { group, item } = definition;
  const record = useRecordContext();
  const itemCount = useItemCount(definition, record?.id) ?? 0;
  if (!record) return null;
  return (
    <>
      <Stack
        direction="row"
        sx={{ gap: 2, mb: 2, alignItems: 'center', flexWrap: 'wrap' }}
      >
        <Typography variant="h5" component="h2" sx={{ flex: 1 }}>
          {record.title}
        </Typography>
        <EditButton label={group.editTitle} variant="outlined" size="medium" />
        <CreateButton
          resource={item.name}
          label={item.createTitle}
          variant="contained"
          size="medium"
          state={{ record: { [item.groupSource]: record.id } }}
        />
      </Stack>
      {itemCount > 0 && itemCount < (item.minCount ?? 1) && (
        <Alert severity="warning" sx={{ mb: 2 }}>
          {item.emptyMessage} Il y en a {itemCount}.
        </Alert>
      )}
      <ChildTable
        reference={item.name}
        target={item.groupSource}
        sortField={item.sortField}
        perPage={50}
        emptyMessage={item.emptyMessage}
      >
        {item.columns}
      </ChildTable>
    </>
  );
}

function ItemForm(definition: GroupDefinition): ReactElement {
  const { group, item } = definition;
  const record = useRecordContext();
  const groupId = record?.[item.groupSource];
  const groupTitle = useReference({ reference: group.name, id: groupId })
    .referenceRecord?.title;
  const itemCount = useItemCount(definition, groupId);
  const removalWarning =
    record?.id && itemCount === (item.minCount ?? 1)
      ? `Sans cet élément, «\u00a0${groupTitle}\u00a0» ne paraîtra plus dans l’application.`
      : '';
  return (
    <ResourceForm
      defaultValues={item.defaultValues}
      deleteButton={{
        redirect: getGroupPath(definition, groupId),
        confirmContent: `${removalWarning} Cette action est définitive.`,
      }}
    >
      <ReferenceInput
        source={item.groupSource}
        reference={group.name}
        sort={POSITION_SORT}
        perPage={1000}
      >
        <SelectInput
          label={item.groupLabel}
          optionText="title"
          validate={required()}
          helperText={removalWarning}
          sx={{ mb: removalWarning && 2 }}
        />
      </ReferenceInput>
      {item.inputs}
    </ResourceForm>
  );
}

function createLevelResource(
  { name, label, createTitle, editTitle }: Level,
  form: ReactElement,
  redirect: RedirectionSideEffect,
): AdminResource {
  return {
    name,
    label,
    roles: ['editor'],
    ...createFormPages({ createTitle, editTitle, form, redirect }),
  };
}

/** An ordered list of groups in the menu. The page of a group lists its items. */
export function createGroupResources(
  definition: GroupDefinition,
): AdminResource[] {
  const { icon, group, item } = definition;
  const groupForm = (
    <ResourceForm
      deleteButton={{
        confirmContent:
          'Déplacez ou supprimez d’abord son contenu. Cette action est définitive.',
      }}
    >
      {group.inputs}
    </ResourceForm>
  );
  return [
    {
      ...createLevelResource(group, groupForm, 'show'),
      section: 'religion',
      icon,
      list: <GroupList {...definition} />,
      show: (
        <Show title={group.label} actions={false} component="div">
          <GroupDetails {...definition} />
        </Show>
      ),
    },
    createLevelResource(
      item,
      <ItemForm {...definition} />,
      (_name, _id, record) =>
        getGroupPath(definition, record?.[item.groupSource]),
    ),
  ];
}
