import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { REPORT_STRINGS } from '@/constants/strings/reports';
import type { RouteScreenParams } from '@/types/route-navigation';

export function ReportButton(params: RouteScreenParams['Report']) {
  const { navigate } = useNavigation();
  return (
    <Button
      variant="text"
      size="compact"
      icon="flag-outline"
      label={REPORT_STRINGS.title}
      onPress={() => navigate('Report', params)}
    />
  );
}
