import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Skeleton from '../base/Skeleton';
import SkeletonBlock from '../base/SkeletonBlock';

export default function DetailSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Skeleton label={t('detail.loading')}>
      <SkeletonBlock width="50%" height={12} />
      <SkeletonBlock width="80%" height={32} />
      <SkeletonBlock width="55%" height={18} />
      <SkeletonBlock width="35%" height={22} />
      <SkeletonBlock width="100%" height={182} />
      <SkeletonBlock width="45%" height={14} />
      <SkeletonBlock width="100%" height={62} />
      <SkeletonBlock width="100%" height={62} />
    </Skeleton>
  );
}
