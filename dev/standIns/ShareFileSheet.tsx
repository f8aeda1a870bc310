import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { BottomSheet } from '@/components/feedback/BottomSheet';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import type { DocumentFile } from '@/services/documents';
import { type ReactElement, type SyntheticEvent, useRef } from 'react';

import { dismissSheet } from './systemState';

type Props = { readonly file: DocumentFile };

function downloadFile({ uri, fileName }: DocumentFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  dismissSheet();
}

function scalePreviewToFit({ currentTarget: { contentDocument } }: SyntheticEvent<HTMLIFrameElement>): void {
  if (contentDocument) {
    const { clientWidth, scrollWidth } = contentDocument.documentElement;
    const rule = `@media screen { html { zoom: ${clientWidth / scrollWidth} } }`;
    contentDocument.head.insertAdjacentHTML('beforeend', `<style>${rule}</style>`);
  }
}

export function ShareFileSheet({ file }: Props): ReactElement {
  const previewRef = useRef<HTMLIFrameElement>(null);
  const isPrintable = file.mimeType === 'text/html';

  const footer = (
    <>
      {isPrintable && (
        <Button
          label="Print or save as PDF"
          icon="printer-outline"
          onPress={() => previewRef.current?.contentWindow?.print()}
        />
      )}
      <Button
        label="Download"
        icon="tray-arrow-down"
        variant={isPrintable ? 'tonal' : 'filled'}
        onPress={() => downloadFile(file)}
      />
    </>
  );

  return (
    <BottomSheet isVisible title="Share" footer={footer} onDismiss={dismissSheet}>
      <ListGroup>
        <ListRow
          title={file.fileName}
          subtitle={isPrintable ? 'Web page. On a phone this is a PDF.' : 'Spreadsheet (CSV)'}
          leading={
            <IconTile
              icon={isPrintable ? 'file-document-outline' : 'file-table-outline'}
              tone="primary"
              shape="squircle"
            />
          }
        />
        {isPrintable && (
          <iframe
            ref={previewRef}
            title="Document preview"
            src={file.uri}
            onLoad={scalePreviewToFit}
            style={PREVIEW_STYLE}
          />
        )}
      </ListGroup>
    </BottomSheet>
  );
}

const PREVIEW_STYLE = { height: '36vh', border: 0, background: 'white' };
