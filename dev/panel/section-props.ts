import type { ControlClient } from '../control/control-client';
import type { Sandbox } from '../control/sandbox';
import type { PreviewPhone } from '../preview/preview-phone';

export interface SectionProps {
  phone: PreviewPhone;
  control: ControlClient;
  sandbox: Sandbox;
}
