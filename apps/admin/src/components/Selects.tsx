import { Select, type SelectProps } from 'antd';
import type { ReactElement } from 'react';

import { useCatalog } from '@admin/api/useCatalog';
import { foldText } from '@admin/utils/format';

export function SearchSelect(props: SelectProps): ReactElement {
  return (
    <Select
      showSearch={{
        filterOption: (input, option) => foldText(String(option?.label)).includes(foldText(input)),
      }}
      notFoundContent="Eşleşen seçenek yok"
      virtual={false}
      {...props}
    />
  );
}

export function SubjectSelect(props: SelectProps): ReactElement {
  const options = useCatalog()
    .subjects.filter(({ id, status }) => status !== 'removed' || id === props.value)
    .map(({ id, name }) => ({ value: id, label: name }));
  return <SearchSelect options={options} {...props} />;
}

export function DeckSelect(props: SelectProps): ReactElement {
  const { subjects, decks } = useCatalog();
  const choices = decks.filter(({ id, status }) => status !== 'removed' || id === props.value);
  const groups = subjects.map((subject) => ({
    label: subject.name,
    options: choices
      .filter((deck) => deck.subjectId === subject.id)
      .map((deck) => ({ value: deck.id, label: deck.title })),
  }));
  return <SearchSelect options={groups.filter((group) => group.options.length > 0)} {...props} />;
}
