import type { ReactElement } from 'react';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Typography } from '../../../components/Typography';

export function AuthHeading({ icon, title }: { icon: IconName; title: string }): ReactElement {
  return (
    <>
      <IconCircle icon={icon} size={72} />
      <Typography role="heading" variant="title" align="center">
        {title}
      </Typography>
    </>
  );
}
