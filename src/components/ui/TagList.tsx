import type { ReactNode } from 'react';

import { Row } from './Row';
import { Tag, type TagProps } from './Tag';

export function TagList({ tags }: { tags: readonly TagProps[] }): ReactNode {
  if (tags.length === 0) {
    return null;
  }
  return (
    <Row isWrapping gap="xs">
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}
