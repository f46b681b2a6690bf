import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { PageImageSource } from '@/features/library/pageImages/PageImageSource';
import { usePageImage } from '@/features/library/pageImages/usePageImage';
import { MAX_ZOOM_SCALE, type PdfViewer, type PdfViewerProps } from '@/services/interfaces/PdfViewer';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import { JobError } from '@/services/jobs/JobError';
import { inspectPdf } from '@/services/pdf/inspectPdf';

const PAGE_GAP = 10;
const PAGE_DIMENSION_PX = 1600;
const DOUBLE_CLICK_SCALE = 2.5;

interface DocumentLayout {
  pageCount: number;
  /** Of the first page. Every page is fitted into a slot of this shape. */
  aspectRatio: number;
}

async function measureDocument(
  services: ProcessingServices,
  source: PdfViewerProps['source'],
): Promise<DocumentLayout> {
  const { pageCount } = await inspectPdf(services, source.path, source.password);
  if (pageCount === null) throw new JobError('passwordRequired', `path=${source.path} needs a password`);
  const pageImages = new PageImageSource(services, source);
  const image = await pageImages
    .loadImage({ pageIndex: 0, maxDimensionPx: 200 })
    .finally(() => pageImages.close());
  return { pageCount, aspectRatio: image ? image.widthPx / image.heightPx : 1 };
}

interface PageProps extends Pick<PdfViewerProps, 'source'> {
  pageIndex: number;
  style: CSSProperties;
}

function Page({ source, pageIndex, style }: PageProps): ReactNode {
  const { image } = usePageImage({ ...source, pageIndex, maxDimensionPx: PAGE_DIMENSION_PX });
  return image && <img alt="" data-page-number={pageIndex + 1} src={image.uri} style={style} />;
}

type PageListProps = PdfViewerProps & DocumentLayout & { viewport: LayoutRectangle };

/** Zooms on a double click, and on the wheel with Shift. */
function PageList(props: PageListProps): ReactNode {
  const { source, initialPageNumber, onPageChange, ref, pageCount, aspectRatio, viewport } = props;
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [scale, setScale] = useState(1);
  // In pages, so that it survives a change of size.
  const [scrollPosition, setScrollPosition] = useState(initialPageNumber - 1);
  const width = viewport.width * scale;
  const slotHeight = width / aspectRatio + PAGE_GAP;
  const firstIndex = Math.floor(scrollPosition);
  const endIndex = Math.min(pageCount, Math.ceil(scrollPosition + viewport.height / slotHeight) + 1);
  const pageNumber = Math.min(pageCount, Math.round(scrollPosition) + 1);

  const restoreScrollPosition = useEffectEvent(() =>
    scrollerRef.current?.scrollTo((width - viewport.width) / 2, scrollPosition * slotHeight),
  );
  const reportPageNumber = useEffectEvent(() => onPageChange?.(pageNumber));
  useLayoutEffect(() => void restoreScrollPosition(), [slotHeight]);
  useEffect(() => void reportPageNumber(), [pageNumber]);
  useImperativeHandle(ref, () => ({
    goToPage: (targetNumber) => scrollerRef.current?.scrollTo({ top: (targetNumber - 1) * slotHeight }),
  }));

  return (
    <div
      ref={scrollerRef}
      data-testid="pdfViewer"
      style={{ position: 'absolute', inset: 0, overflow: 'auto', scrollbarWidth: 'none', userSelect: 'none' }}
      onScroll={({ currentTarget }) => setScrollPosition(currentTarget.scrollTop / slotHeight)}
      onDoubleClick={() => setScale(scale > 1 ? 1 : DOUBLE_CLICK_SCALE)}
      onWheel={({ shiftKey, deltaY }) =>
        shiftKey && setScale(Math.min(MAX_ZOOM_SCALE, Math.max(1, scale - deltaY / 400)))
      }
    >
      <div style={{ width, height: (pageCount - 1) * slotHeight + Math.max(slotHeight, viewport.height) }}>
        {Array.from({ length: endIndex - firstIndex }, (_, offset) => firstIndex + offset).map(
          (pageIndex) => (
            <Page
              key={pageIndex}
              source={source}
              pageIndex={pageIndex}
              style={{
                position: 'absolute',
                top: pageIndex * slotHeight,
                width,
                height: slotHeight - PAGE_GAP,
                objectFit: 'contain',
              }}
            />
          ),
        )}
      </div>
    </div>
  );
}

/** Shows rasterized pages, because react-native-pdf has no browser implementation. */
export function createBrowserPdfViewer(services: ProcessingServices): PdfViewer {
  return function BrowserPdfViewer(props) {
    const [layout, setLayout] = useState<DocumentLayout>();
    const [viewport, setViewport] = useState<LayoutRectangle>();
    const openDocument = useEffectEvent(() =>
      measureDocument(services, props.source).then(
        (documentLayout) => {
          setLayout(documentLayout);
          props.onLoad?.(documentLayout.pageCount);
        },
        (error: unknown) => {
          const isLocked = error instanceof JobError && /password/i.test(error.code);
          props.onError(isLocked ? 'passwordRequired' : 'corruptFile');
        },
      ),
    );
    useEffect(() => void openDocument(), []);
    return (
      <View
        style={{ flex: 1, backgroundColor: props.backgroundColor }}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setViewport(nativeEvent.layout)}
      >
        {layout && viewport && <PageList {...props} {...layout} viewport={viewport} />}
      </View>
    );
  };
}
