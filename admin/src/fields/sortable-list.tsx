import { DragDropContext, Draggable, Droppable, type DraggableProvided } from '@hello-pangea/dnd';
import { ActionIcon, Box, Button, Group, Input, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { randomId, useListState } from '@mantine/hooks';
import type { ReactNode } from 'react';
import {
  IoAdd,
  IoArrowDown,
  IoArrowUndoOutline,
  IoArrowUp,
  IoReorderTwoOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { Overline } from '../components/overline';
import classes from './fields.module.css';

interface SortableListProps<Entry> {
  form: Pick<
    UseFormReturnType<unknown>,
    'errors' | 'clearFieldError' | 'insertListItem' | 'removeListItem' | 'reorderListItem'
  >;
  path: string;
  entries: Entry[];
  /** Singular and lowercase. */
  noun: string;
  blankEntry: Entry;
  /** Puts each entry on one line, without a heading. */
  isCompact?: boolean;
  renderEntry: (entry: Entry, index: number) => ReactNode;
}

interface Removal<Entry> {
  entry: Entry;
  index: number;
}

/** A form's list whose entries can be added, removed, restored, and reordered by pointer or keyboard. */
export function SortableList<Entry>({
  form,
  path,
  entries,
  noun,
  blankEntry,
  isCompact = false,
  renderEntry,
}: SortableListProps<Entry>): ReactNode {
  // Entries have no ids, so a parallel list of keys keeps each one's state with it when it moves.
  const [keys, keyList] = useListState(entries.map(() => randomId()));
  const [removals, removalStack] = useListState<Removal<Entry>>();
  const lastRemoval = removals.at(-1);

  function insertEntry(entry: Entry, index: number): void {
    keyList.insert(index, randomId());
    form.insertListItem(path, entry, index);
    form.clearFieldError(path);
  }

  function removeEntry(entry: Entry, index: number): void {
    keyList.remove(index);
    form.removeListItem(path, index);
    removalStack.append({ entry, index });
  }

  function restoreEntry({ entry, index }: Removal<Entry>): void {
    insertEntry(entry, index);
    removalStack.pop();
  }

  function moveEntry(from: number, to: number): void {
    keyList.reorder({ from, to });
    form.reorderListItem(path, { from, to });
  }

  function renderContents(entry: Entry, index: number, { dragHandleProps }: DraggableProvided): ReactNode {
    const name = `${noun} ${index + 1}`;
    const handle = (
      <div className={classes.handle} aria-label={`Drag ${name}`} {...dragHandleProps}>
        <IoReorderTwoOutline size={22} />
      </div>
    );
    const removeButton = (
      <ActionIcon aria-label={`Remove ${name}`} onClick={() => removeEntry(entry, index)}>
        <IoTrashOutline size={18} />
      </ActionIcon>
    );
    if (isCompact) {
      return (
        <>
          {handle}
          <Box flex={1} miw={0}>
            {renderEntry(entry, index)}
          </Box>
          {removeButton}
        </>
      );
    }
    return (
      <>
        <Group gap={0} mx={-12} wrap="nowrap">
          {handle}
          <Overline flex={1}>{name}</Overline>
          {index > 0 && (
            <ActionIcon aria-label={`Move ${name} up`} onClick={() => moveEntry(index, index - 1)}>
              <IoArrowUp size={18} />
            </ActionIcon>
          )}
          {index < entries.length - 1 && (
            <ActionIcon aria-label={`Move ${name} down`} onClick={() => moveEntry(index, index + 1)}>
              <IoArrowDown size={18} />
            </ActionIcon>
          )}
          {removeButton}
        </Group>
        <Stack gap="sm">{renderEntry(entry, index)}</Stack>
      </>
    );
  }

  function renderDraggable(entry: Entry, index: number): ReactNode {
    const key = keys[index] ?? String(index);
    return (
      <Draggable key={key} draggableId={key} index={index}>
        {(provided, { isDragging }) => (
          <Box
            ref={provided.innerRef}
            role="group"
            aria-label={`${noun} ${index + 1}`}
            className={isCompact ? classes.compactEntry : classes.entry}
            mod={{ dragging: isDragging }}
            {...provided.draggableProps}
          >
            {renderContents(entry, index, provided)}
          </Box>
        )}
      </Draggable>
    );
  }

  return (
    <Input.Wrapper error={form.errors[path]}>
      <DragDropContext
        onDragEnd={({ source, destination }) => moveEntry(source.index, (destination ?? source).index)}
      >
        <Droppable droppableId={path}>
          {(provided) => (
            <div ref={provided.innerRef} {...provided.droppableProps}>
              {entries.map(renderDraggable)}
              {provided.placeholder}
            </div>
          )}
        </Droppable>
      </DragDropContext>
      <Group gap="xs">
        <Button
          variant="light"
          leftSection={<IoAdd size={19} aria-hidden />}
          onClick={() => insertEntry(blankEntry, entries.length)}
        >
          Add {noun}
        </Button>
        {lastRemoval && (
          <Button
            variant="subtle"
            leftSection={<IoArrowUndoOutline size={18} aria-hidden />}
            onClick={() => restoreEntry(lastRemoval)}
          >
            Restore {noun} {lastRemoval.index + 1}
          </Button>
        )}
      </Group>
    </Input.Wrapper>
  );
}
