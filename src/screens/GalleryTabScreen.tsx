import { AreaContent } from '~/components/area/AreaContent';
import { EmptyArea } from '~/components/area/EmptyArea';
import { GalleryGrid, GalleryGridSkeleton } from '~/components/gallery/GalleryGrid';
import { useGallery } from '~/hooks/useGallery';

export function GalleryTabScreen() {
  const gallery = useGallery();
  return (
    <AreaContent result={gallery.result} skeleton={<GalleryGridSkeleton />}>
      {({ searchQuery }) =>
        gallery.result.isEmpty ? (
          <EmptyArea searchQuery={searchQuery} subject="photos" />
        ) : (
          <GalleryGrid gallery={gallery} />
        )
      }
    </AreaContent>
  );
}
