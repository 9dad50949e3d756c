from fastapi import APIRouter

from dzifa.account_deletion import service
from dzifa.accounts.dependencies import CurrentCustomer
from dzifa.web.dependencies import WriteSession

router = APIRouter(tags=["accounts"])


@router.delete("/account", status_code=204)
async def delete_account(customer: CurrentCustomer, session: WriteSession) -> None:
    """Delete the account, cancel its submitted orders, and keep all its orders anonymised."""
    await service.delete_account(session, profile_id=customer.profile_id)
