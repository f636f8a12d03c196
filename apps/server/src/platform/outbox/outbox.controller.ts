import { Controller } from '@nestjs/common';
import { serviceRoutes } from '@tendnest/shared';
import { Handles, type Reply } from '../http/handles';
import { DeliveryFaultsService } from './delivery-faults.service';

@Controller()
export class OutboxController {
  constructor(private readonly faults: DeliveryFaultsService) {}

  @Handles(serviceRoutes.deliveryFaults)
  deliveryFaults(): Reply<typeof serviceRoutes.deliveryFaults> {
    return this.faults.list();
  }
}
