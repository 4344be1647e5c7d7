import type { RequestCode } from '@gingham/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useNow } from '@/hooks/useNow';
import { useWriteAction } from '@/hooks/useWriteAction';
import { requestCode } from '@/services/auth.service';
import { showToast } from '@/services/toast.service';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  address: RequestCode;
}

export function ResendCodeButton({ address }: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const seconds = RESEND_DELAY_SECONDS - differenceInSeconds(now, sentAt);
  const resendCode = useWriteAction({
    signInReason: null,
    write: () => requestCode(address),
    onSuccess: () => {
      setSentAt(new Date());
      showToast({ tone: 'success', message: t('code.resent') });
    },
  });

  return (
    <Button
      variant="text"
      size="small"
      label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
      isDisabled={seconds > 0}
      isBusy={resendCode.isPending}
      onPress={resendCode.run}
    />
  );
}
