import { FileButton, Text, UnstyledButton } from '@mantine/core';
import { useRef, useState, type DragEvent, type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import classes from './components.module.css';

interface FileDropProps {
  label: string;
  hint: string;
  icon: IconType;
  accept: string;
  maxFileCount?: number;
  minHeight?: number;
  onFiles: (files: File[]) => void;
}

/** A button that opens the file picker and accepts dropped files. */
export function FileDrop({
  label,
  hint,
  icon: Icon,
  accept,
  maxFileCount = 1,
  minHeight,
  onFiles,
}: FileDropProps): ReactNode {
  const [isDragging, setIsDragging] = useState(false);
  const resetInput = useRef<() => void>(null);

  function handleFiles(selection: File[] | File | null): void {
    const files = [selection ?? []].flat().slice(0, maxFileCount);
    if (files.length > 0) onFiles(files);
    // Lets the same file be chosen again after it was refused and fixed.
    resetInput.current?.();
  }

  function handleDragOver(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(true);
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(false);
    handleFiles(Array.from(event.dataTransfer.files));
  }

  return (
    <FileButton accept={accept} multiple={maxFileCount > 1} resetRef={resetInput} onChange={handleFiles}>
      {(buttonProps) => (
        <UnstyledButton
          {...buttonProps}
          className={classes.dropZone}
          mih={minHeight}
          mod={{ dragging: isDragging }}
          onDragOver={handleDragOver}
          onDragLeave={() => setIsDragging(false)}
          onDrop={handleDrop}
        >
          <Icon size={28} aria-hidden />
          <Text span fw={600}>
            {label}
          </Text>
          <Text span c="dimmed" size="sm">
            {hint}
          </Text>
        </UnstyledButton>
      )}
    </FileButton>
  );
}
