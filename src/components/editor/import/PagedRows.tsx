import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';

interface PagedRowsProps<Item> {
  title?: string;
  /** Rendered between the title and the rows. */
  header?: ReactNode;
  initialCount?: number;
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
}

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 50;

/** A list that starts short, because a file can have thousands of rows. */
export function PagedRows<Item>({
  title,
  header,
  initialCount = INITIAL_ROW_COUNT,
  items,
  renderItem,
}: PagedRowsProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (items.length === 0) return null;
  return (
    <>
      {title && <SectionHeader title={title} />}
      {header}
      <ListGroup>
        {items.slice(0, visibleCount).map(renderItem)}
        {items.length > visibleCount && (
          <Button
            variant="text"
            size="compact"
            label={IMPORT_STRINGS.preview.describeShowMore(items.length - visibleCount)}
            onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListGroup>
    </>
  );
}
