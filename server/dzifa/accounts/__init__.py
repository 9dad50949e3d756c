"""Customer profiles, sign-in codes and sessions."""
