"""Staff logins that the development seed creates."""

from dzifa.staff.models import StaffRole

PASSWORD = "dzifa-development"
EMAILS_BY_ROLE = {
    StaffRole.MANAGER: "manager@example.com",
    StaffRole.CLERK: "clerk@example.com",
}
