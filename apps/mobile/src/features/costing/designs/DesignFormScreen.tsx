import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { both } from '@/components/Loaded';
import { ScreenOf } from '@/components/Screen';
import { useRead, useRun } from '@/data/store';
import { TextEntry } from '@/forms/TextEntry';
import type { RouteProps } from '@/navigation/routes';
import { designForm } from '../editor/costing-form';
import { CostingEditor } from '../editor/CostingEditor';
import { typedDesign } from '../editor/typed-costing';
import { BaseRecipeFields } from './BaseRecipeFields';

export function DesignFormScreen({ route: { params } }: RouteProps<'DesignForm'>): ReactElement {
  const run = useRun();
  return (
    <ScreenOf title="Design" query={both(useRead('design', params.id), useRead('stockItems'))}>
      {([design, items]) => (
        <CostingEditor
          key={params.id}
          kind="design"
          id={params.id}
          saved={design}
          items={items}
          typedFrom={typedDesign}
          formFor={designForm}
          onSave={(saved) => run('saveDesign', saved)}
          onDelete={() => run('deleteDesign', params.id).then(() => true)}
        >
          <Card>
            <TextEntry name="name" label="Design name" placeholder="Unicorn cake" />
            <BaseRecipeFields />
          </Card>
        </CostingEditor>
      )}
    </ScreenOf>
  );
}
