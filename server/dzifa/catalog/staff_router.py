from fastapi import APIRouter

router = APIRouter(prefix="/staff", tags=["staff"])
