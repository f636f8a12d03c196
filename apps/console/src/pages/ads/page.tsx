import { adRoutes, type ManagedAd } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import {
  Button,
  DetailPanel,
  Empty,
  Facts,
  FormDialog,
  Page,
  PagedTable,
  Pill,
  useAction,
  useAddressValue,
  usePages,
  type ConsolePage,
} from '@/kit';
import './ads.css';
import { AdDialog } from './AdDialog';

function AdState({ running }: ManagedAd): ReactElement {
  return <Pill tone={running ? 'success' : 'neutral'}>{running ? 'Running' : 'Paused'}</Pill>;
}

function AdPanel({ ad, onClose }: { ad: ManagedAd; onClose(): void }): ReactElement {
  const [dialog, setDialog] = useState<'edit' | 'delete'>();
  const toggle = useAction(adRoutes.change, ad.running ? 'Ad paused' : 'The ad is running');
  const remove = useAction(adRoutes.remove, 'Ad deleted');
  const params = { id: ad.id };
  const closeDialog = (): void => setDialog(undefined);
  return (
    <DetailPanel
      title={ad.title}
      onClose={onClose}
      actions={
        <>
          <Button look="main" shortcut="e" onClick={() => setDialog('edit')}>
            Edit
          </Button>
          <Button
            shortcut="p"
            busy={toggle.isPending}
            onClick={() => toggle.mutate({ params, body: { ...ad, running: !ad.running } })}
          >
            {ad.running ? 'Pause' : 'Resume'}
          </Button>
          <Button look="danger" onClick={() => setDialog('delete')}>
            Delete
          </Button>
        </>
      }
    >
      <img className="ad-picture" src={ad.image} alt="" />
      <Facts
        facts={{
          State: <AdState {...ad} />,
          Link: (
            <a href={ad.link} target="_blank" rel="noreferrer">
              {ad.link}
            </a>
          ),
        }}
      />
      {dialog === 'edit' && <AdDialog ad={ad} onClose={closeDialog} />}
      {dialog === 'delete' && (
        <FormDialog
          title="Delete this ad?"
          hint="Its image is deleted too. To stop it for a while, pause it instead."
          schema={z.object({})}
          submitLabel="Delete ad"
          danger
          onSubmit={() => remove.mutateAsync({ params })}
          onClose={closeDialog}
        />
      )}
    </DetailPanel>
  );
}

function Ads(): ReactElement {
  const list = usePages(adRoutes.all);
  const [id, setId] = useAddressValue('id');
  const [isAdding, setAdding] = useState(false);
  const selected = list.data?.find((ad) => ad.id === id);
  return (
    <Page
      title="Ads"
      hint="Running ads take turns on Home and in Browse, always labelled as ads."
      tools={
        <Button look="main" shortcut="n" onClick={() => setAdding(true)}>
          New ad
        </Button>
      }
      panel={selected && <AdPanel key={selected.id} ad={selected} onClose={() => setId()} />}
    >
      <PagedTable
        list={list}
        columns={[
          {
            title: 'Image',
            cell: ({ image }) => <img className="ad-picture" src={image} alt="" />,
          },
          {
            title: 'Ad',
            cell: ({ title, link }) => (
              <>
                {title}
                <p className="caption">{new URL(link).host}</p>
              </>
            ),
          },
          { title: 'State', cell: (ad) => <AdState {...ad} /> },
        ]}
        isSelected={(ad) => ad.id === id}
        onSelect={(ad) => setId(ad.id)}
        empty={<Empty title="No ads">Members see no ads until you add one.</Empty>}
      />
      {isAdding && <AdDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}

export const page: ConsolePage = {
  path: '/ads',
  title: 'Ads',
  group: 'Manage',
  order: 1,
  Component: Ads,
};
